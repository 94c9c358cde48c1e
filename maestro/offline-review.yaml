appId: app.couplet.mobile
name: A review made offline syncs after reconnecting
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: steps/sign-in.yaml
- runFlow: steps/save-word.yaml
- setAirplaneMode: enabled
- tapOn: Review, 1 card due
- tapOn: Start review
- tapOn: Show answer
- tapOn: Good, next review.*
- assertVisible: Review complete
- tapOn: Done
- tapOn: Settings
- scrollUntilVisible:
    element: .*waiting to sync.*
- setAirplaneMode: disabled
- extendedWaitUntil:
    visible: .*Everything is saved to your account.*
    timeout: 60000

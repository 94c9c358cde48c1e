appId: app.couplet.mobile
---
- tapOn: .*Un día en el mercado.*
- extendedWaitUntil:
    visible: mercado
    timeout: 20000
- tapOn: mercado
- tapOn: Save
- assertVisible: Saved
- tapOn: Close
- tapOn: Close the player

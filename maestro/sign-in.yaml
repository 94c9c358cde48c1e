appId: app.couplet.mobile
name: A learner stays signed in after a restart
---
- runFlow: steps/sign-in.yaml
- launchApp
- tapOn: Settings
- assertVisible: .*Free plan.*

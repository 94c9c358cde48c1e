appId: app.couplet.mobile
---
- launchApp:
    clearState: true
- evalScript: ${output.email = 'learner-' + Date.now() + '@example.com'}
- extendedWaitUntil:
    visible: Get started
    timeout: 120000
- tapOn: Get started
- tapOn: Spanish
- tapOn: Continue
- assertVisible: Which language do you know best\?
- tapOn: Continue
- assertVisible: What's your level\?
- tapOn: Continue
- assertVisible: Sign in to keep your words
- inputText: ${output.email}
- tapOn: Send code
- assertVisible: Check your email
- runScript: readSignInCode.js
- inputText: ${output.code}
- assertVisible: Discover

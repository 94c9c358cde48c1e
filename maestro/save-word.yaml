appId: app.couplet.mobile
name: A saved word appears in the Word List
---
- runFlow: steps/sign-in.yaml
- runFlow: steps/save-word.yaml
- tapOn: Words
- assertVisible: .*mercado.*

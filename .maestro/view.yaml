appId: app.homeshelf.client
name: A photo and a PDF open, and stay cached across a restart
---
- runFlow: steps/connect.yaml
- tapOn: 'Photos.*'
- tapOn: 'Alpine dawn.*'
- assertVisible: { id: photo }
- tapOn: Back
- tapOn: Go to Shares
- tapOn: 'Documents.*'
- tapOn: 'Trail guide.*'
- assertVisible: '.*1 of [0-9]+.*'
- pressKey: Home
- launchApp
- tapOn: 'Documents.*'
- assertVisible: 'Trail guide.*Cached.*'

appId: app.homeshelf.client
name: Music streams, and goes on after a visit to the home screen
---
- runFlow: steps/connect.yaml
- tapOn: 'Music.*'
- tapOn: 'Quiet Hours.*'
- tapOn: '01 First Light.*'
- assertVisible: '0:0[2-9]'
- tapOn: Pause
- pressKey: Home
- launchApp: { stopApp: false }
- tapOn: Next track
- assertVisible: { id: now-playing, text: 02 Slow River }
- assertVisible: '0:0[2-9]'

appId: app.homeshelf.client
name: A film streams, and reopens where it was left
---
- runFlow: steps/connect.yaml
- tapOn: 'Videos.*'
- tapOn: 'A day in the valley.*'
# Lets it play for 15 seconds.
- extendedWaitUntil: { visible: Start over, timeout: 15000, optional: true }
- tapOn: Back
- tapOn: 'A day in the valley.*'
- assertVisible: 'Resumed at.*'

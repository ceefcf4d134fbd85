# From a fresh install to the stand-in's shares. Needs ADDRESS; see docs/phone.md.
appId: app.homeshelf.client
---
- launchApp:
    clearState: true
    clearKeychain: true
    permissions: { all: allow }
- tapOn: Use on local network only
- tapOn: Add by address
- tapOn: Address
- inputText: ${ADDRESS}
- tapOn: User name
- inputText: owner
- tapOn: Password
- inputText: owner-password
- pressKey: Enter
- assertVisible: { id: fingerprint }
- tapOn: Trust and connect
- assertVisible: 'Photos.*'

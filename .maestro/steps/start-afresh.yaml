# Erases the app's data, so never run a flow on a phone whose notebook matters.
appId: app.wrenkeep.notebook
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: Nothing captured yet
    timeout: 30000

# A fresh install opens with no permission and, on Android, no network. Every tab loads.
appId: app.wrenkeep.notebook
onFlowComplete:
  - setAirplaneMode: disabled
---
- setAirplaneMode: enabled
- launchApp:
    clearState: true
    permissions:
      all: unset
- extendedWaitUntil:
    visible: Nothing captured yet
    timeout: 30000
- assertVisible: Text
- assertVisible: Voice
- assertVisible: Camera
- assertVisible: File or video
- tapOn: Graph
- assertVisible: Nothing to connect yet
- tapOn: Settings
- assertVisible: Auto-transcribe
- runFlow:
    file: steps/search.yaml
    env:
      QUERY: plumber
- assertVisible: No matches

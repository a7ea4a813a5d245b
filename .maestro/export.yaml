# An export is zipped on the phone and handed to the system's share sheet.
appId: app.wrenkeep.notebook
---
- runFlow: steps/start-afresh.yaml
- runFlow:
    file: steps/write-note.yaml
    env:
      NOTE: The spare key is under the blue pot.
- tapOn: Settings
- scrollUntilVisible:
    element: Delete all data
- tapOn: Export
- extendedWaitUntil:
    visible: 'Wrenkeep-\d+.*'
    timeout: 30000
- runFlow:
    when:
      platform: Android
    commands:
      - back
- runFlow:
    when:
      platform: iOS
    commands:
      - tapOn:
          point: 50%, 12%
- assertVisible: "Exported 1 memory.*"

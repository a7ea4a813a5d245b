# A download goes on from where a kill left it, and the model then polishes with no network.
# It fetches the smallest model, about 530 MB. Only Android lets Maestro switch the network off.
appId: app.wrenkeep.notebook
tags:
  - needs-internet
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: steps/start-afresh.yaml
- runFlow:
    file: steps/write-note.yaml
    env:
      NOTE: We was late because the train were slow.
- tapOn:
    id: memory-card
- assertVisible:
    text: Polish
    enabled: false
- tapOn: Download a model in Settings
- tapOn:
    text: Download
    index: 0
- extendedWaitUntil:
    visible: 'Downloading [4-9]\d%'
    timeout: 900000
- stopApp
# Offline, so that a download which began again could not catch up unseen.
- setAirplaneMode: enabled
- launchApp
- tapOn:
    id: memory-card
- tapOn: Download a model in Settings
- assertVisible: 'Downloading [4-9]\d%'
- runFlow:
    when:
      platform: Android
    commands:
      - assertVisible: Needs internet
- setAirplaneMode: disabled
- extendedWaitUntil:
    visible: Ready for Polish and Translate
    timeout: 900000
- setAirplaneMode: enabled
- tapOn: Back
- tapOn: Polish
- extendedWaitUntil:
    visible: Polished
    timeout: 300000
- tapOn: Original
- assertVisible: We was late because the train were slow.

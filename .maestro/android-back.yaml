# Android's back button closes one thing at a time, and loses neither text nor a recording.
appId: app.wrenkeep.notebook
tags:
  - android
---
- runFlow: steps/start-afresh.yaml
- tapOn: Capture
- assertVisible: Photo library
- back
- assertNotVisible: Photo library

- tapOn: Text
- assertVisible: New note
- inputText: Half a thought
- hideKeyboard
- back
- assertVisible: 'Discard this note\?'
- back
- assertVisible: Half a thought
- tapOn: Cancel
- tapOn: Discard

- runFlow: steps/record.yaml
- back
- assertVisible: Open the recorder
- tapOn: Stop recording

- tapOn:
    id: memory-card
- tapOn: Delete
- assertVisible: "Delete this .*"
- back
- assertVisible: Play
- back
- tapOn: Settings
- back
- assertVisible:
    id: memory-card

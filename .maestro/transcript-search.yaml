# A memo is transcribed on the device, and a search hit plays from its sentence.
# Play test/fixtures/speech.wav in a loop beside the phone while this runs.
appId: app.wrenkeep.notebook
tags:
  - needs-speech
---
- runFlow: steps/start-afresh.yaml
- runFlow: steps/record.yaml
- extendedWaitUntil:
    visible: '0:[3-5]\d'
    timeout: 45000
- tapOn: Stop recording
- extendedWaitUntil:
    visible: ".*Voice memo.*Ready"
    timeout: 120000
- runFlow:
    file: steps/search.yaml
    env:
      QUERY: kitchen
- tapOn: ".*Transcript.*paint the kitchen.*"
- assertVisible:
    id: sentence
    text: ".*paint the kitchen.*"
- extendedWaitUntil:
    visible: Play
    timeout: 60000
- scrollUntilVisible:
    element:
      id: sentence
      text: '0:0\d .*'
    direction: UP
- tapOn:
    id: sentence
    text: '0:0\d .*'
- tapOn: Pause
# A drag along the waveform must not be taken for the swipe that goes back on iOS.
- swipe:
    from:
      text: "Position.*"
    direction: RIGHT
- assertVisible: "Position.*"

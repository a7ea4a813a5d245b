# The map's gestures run on the UI thread, where a fault stops the app. Maestro cannot pinch.
appId: app.wrenkeep.notebook
onFlowComplete:
  - setOrientation: PORTRAIT
---
- runFlow: steps/start-afresh.yaml
- runFlow:
    file: steps/write-note.yaml
    env:
      NOTE: We took the night train to Lisbon.
- runFlow:
    file: steps/write-note.yaml
    env:
      NOTE: It rained all week in Lisbon.
- tapOn: Graph
- assertVisible: Map of your memories
- swipe:
    start: 30%, 40%
    end: 70%, 60%
    duration: 150
- doubleTapOn: Map of your memories
- longPressOn: Map of your memories
- tapOn: Find in graph
- tapOn: Find by name
- inputText: lisbon
- tapOn: "Lisbon, Tag, .*"
- assertVisible: Focus
- setOrientation: LANDSCAPE_LEFT
- assertVisible: Focus
- setOrientation: PORTRAIT
# A tap on the background lets go of the node.
- tapOn: Focus
- tapOn:
    text: Map of your memories
    point: 3%, 12%
- assertNotVisible: Unfocus
- tapOn: Show as a list
- tapOn: "Lisbon, Tag, .*"
- tapOn: Open
- assertVisible: "It rained all week.*"

# From the Timeline, saves a note that says NOTE.
appId: app.wrenkeep.notebook
---
- runFlow:
    when:
      notVisible: Nothing captured yet
    commands:
      - tapOn: Capture
- tapOn: Text
- assertVisible: New note
- inputText: ${NOTE}
- tapOn: Save
- assertVisible:
    id: memory-card

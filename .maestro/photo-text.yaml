# The phone's own engine reads a tilted page, and its words can be found.
appId: app.wrenkeep.notebook
---
- addMedia:
    - ../test/fixtures/imports/tilted-page.jpg
- runFlow: steps/start-afresh.yaml
- tapOn: Capture
- tapOn: Photo library
- tapOn:
    text: "(Photo taken on|Photo,) .*"
    index: 0
- tapOn: 'Add( \(1\))?|Done'
- extendedWaitUntil:
    visible: ".*ferry leaves the north pier.*"
    timeout: 60000
- tapOn: View photo
- tapOn: Zoom in
- swipe:
    direction: UP
- tapOn: Close
- tapOn: Back
- runFlow:
    file: steps/search.yaml
    env:
      QUERY: lanterns
- assertVisible: ".*Photo text: .*lanterns.*"

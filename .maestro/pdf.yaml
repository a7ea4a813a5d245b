# A PDF is kept, drawn and searched.
# First put test/fixtures/imports/agreement.pdf where the system's file picker opens.
appId: app.wrenkeep.notebook
tags:
  - needs-pdf
---
- runFlow: steps/start-afresh.yaml
- tapOn: File or video
- tapOn: "agreement.*"
# iOS waits for more files to be chosen.
- tapOn:
    text: Open
    optional: true
- extendedWaitUntil:
    visible: ".*insurance.*"
    timeout: 30000
- tapOn: Read
- swipe:
    direction: UP
# A viewer that fails closes itself.
- tapOn: Close
- tapOn: Back
- runFlow:
    file: steps/search.yaml
    env:
      QUERY: insurance
- assertVisible: ".*File: .*insurance.*"

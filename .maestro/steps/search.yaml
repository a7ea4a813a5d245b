# From any other tab, searches for QUERY and puts the keyboard away.
appId: app.wrenkeep.notebook
---
- tapOn: Search
- tapOn: Search your memories
- inputText: ${QUERY}
- pressKey: Enter

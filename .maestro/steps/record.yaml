# From the empty Timeline, starts a memo and lets it run for five seconds.
appId: app.wrenkeep.notebook
---
- tapOn: Voice
- assertVisible: Recording
- extendedWaitUntil:
    visible: '0:(0[5-9]|[1-5]\d)'
    timeout: 20000

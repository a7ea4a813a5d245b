# A recording goes on behind other apps and the lock screen, and a kill loses none of it.
# The phone must have no passcode.
appId: app.wrenkeep.notebook
---
- runFlow: steps/start-afresh.yaml
- runFlow: steps/record.yaml
- pressKey: Home
- pressKey: Lock
- runFlow:
    file: steps/wait.yaml
    env:
      SECONDS: "60"
- runFlow:
    when:
      platform: Android
    commands:
      - pressKey: Power
      - swipe:
          direction: UP
- runFlow:
    when:
      platform: iOS
    commands:
      - pressKey: Home
      - pressKey: Home
- launchApp:
    stopApp: false
- assertVisible: Recording
- assertVisible: '[1-3]:\d\d'
# killApp would spare a process that is recording on Android.
- stopApp
- launchApp
- extendedWaitUntil:
    visible: '.*Voice memo, .*, [1-3]:\d\d, .*'
    timeout: 30000
- tapOn:
    id: memory-card
- tapOn: Play
- extendedWaitUntil:
    visible: '0:(0[3-9]|1\d)'
    timeout: 15000

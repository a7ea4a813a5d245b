# A paused recording stays paused across an app switch, and resumes where it was.
appId: app.wrenkeep.notebook
---
- runFlow: steps/start-afresh.yaml
- runFlow: steps/record.yaml
- tapOn: Pause recording
- assertVisible: Paused
- copyTextFrom:
    text: '0:\d\d'
    below: Paused
- pressKey: Home
- runFlow:
    file: steps/wait.yaml
    env:
      SECONDS: "5"
- launchApp:
    stopApp: false
# A recorder that had resumed by itself would move the clock meanwhile.
- runFlow:
    file: steps/wait.yaml
    env:
      SECONDS: "3"
- assertVisible: Paused
- assertVisible: ${maestro.copiedText}
- tapOn: Resume recording
- assertNotVisible: ${maestro.copiedText}
- tapOn: Stop recording
- assertVisible: ".*Voice memo.*"

# Without the microphone the recorder says why, and its link opens the system's settings.
appId: app.wrenkeep.notebook
---
- launchApp:
    clearState: true
    permissions:
      microphone: deny
- tapOn: Voice
# Android asks once more.
- tapOn:
    text: Don’t allow
    optional: true
- assertVisible: Microphone access is off
- tapOn: Open settings
- assertVisible: Permissions|Microphone

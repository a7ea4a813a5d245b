# The editor works with the keyboard up, and what was typed survives a kill.
appId: app.wrenkeep.notebook
---
- runFlow: steps/start-afresh.yaml
- tapOn: Text
- assertVisible: New note
- inputText: Call the plumber
# If the keyboard covered the format bar, this tap would land on a key.
- tapOn: Checklist
- pressKey: Enter
- inputText: Buy rope
- waitForAnimationToEnd
- stopApp
- launchApp
- assertVisible: Restored draft
- tapOn: Save
- tapOn: "Call the plumber.*0 of 2 done.*"
- tapOn: Buy rope
- tapOn: Back
- assertVisible: ".*1 of 2 done.*"

package app.rebutton.simulator

import app.rebutton.engine.Action
import app.rebutton.engine.ActionResult
import app.rebutton.engine.KeyEventType
import app.rebutton.engine.SystemAction

val KeyEventType.commandName: String
    get() = when (this) {
        KeyEventType.DOWN -> "key_down"
        KeyEventType.REPEAT -> "key_repeat"
        KeyEventType.UP -> "key_up"
        KeyEventType.CANCEL -> "key_cancel"
    }

fun formatAction(action: Action): String {
    val param = when (action) {
        is SystemAction, is Action.Swipe -> return action.id
        is Action.ChangeVolume -> action.direction.id
        is Action.SetTorch -> formatSwitch(action.isOn)
        is Action.SetMicrophoneMute -> formatSwitch(action.isMuted)
        is Action.SetMediaMute -> formatSwitch(action.isMuted)
        is Action.SetDoNotDisturb -> formatSwitch(action.isOn)
        is Action.SetAutoRotate -> formatSwitch(action.isOn)
        is Action.SetRingerMode -> action.ringerMode.name.lowercase()
        is Action.SetOrientation -> action.orientation.name.lowercase()
        is Action.KillPackage -> action.packageName
        is Action.LaunchApp -> action.packageName
        is Action.LaunchPreviousApp -> action.packageName
        is Action.LaunchShortcut -> action.shortcut.packageName
        is Action.OpenLink -> action.url
        is Action.SendBroadcast -> action.actionName
    }
    return "${action.id} $param"
}

fun formatFailure(failure: ActionResult.Failure): String = when (failure) {
    is ActionResult.PermissionMissing -> "permission_missing"
    ActionResult.NotInstalled -> "not_installed"
    ActionResult.Unavailable -> "unavailable"
}

fun formatSwitch(isOn: Boolean) = if (isOn) "on" else "off"

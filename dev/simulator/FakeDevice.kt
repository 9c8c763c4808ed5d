package app.rebutton.simulator

import app.rebutton.engine.Action
import app.rebutton.engine.ActionResult
import app.rebutton.engine.DeviceState
import app.rebutton.engine.Orientation
import app.rebutton.engine.Permission
import app.rebutton.engine.RingerMode

/** The names that `set_device_state` accepts. */
enum class DeviceFlag(val id: String, val initialValue: Boolean = false) {
    CALL_ACTIVE("callActive"),
    CAMERA_OPEN("cameraOpen"),
    KEYGUARD_LOCKED("keyguardLocked"),
    SCREEN_PINNED("screenPinned"),
    TORCH_ON("torchOn"),
    DEVICE_ADMIN("deviceAdmin", initialValue = true),
    NOTIFICATION_POLICY("notificationPolicy", initialValue = true),
    WRITE_SETTINGS("writeSettings", initialValue = true),
}

/** An in-memory phone. Actions change its torch, microphone, ringer and orientation, but not its foreground package. */
class FakeDevice : DeviceState {
    private val flags = BooleanArray(DeviceFlag.entries.size) { DeviceFlag.entries[it].initialValue }
    private var isMuted = false
    private var ringerMode = RingerMode.NORMAL
    private var orientation = Orientation.PORTRAIT

    val uninstalledPackages = mutableSetOf<String>()

    /** The number of calls to the [DeviceState] methods, which are system calls on a phone. */
    var readCount = 0L
        private set

    operator fun get(flag: DeviceFlag): Boolean = flags[flag.ordinal]

    operator fun set(flag: DeviceFlag, value: Boolean) {
        flags[flag.ordinal] = value
    }

    fun applyAction(action: Action): ActionResult {
        findFailure(action)?.let { return it }
        when (action) {
            is Action.SetTorch -> this[DeviceFlag.TORCH_ON] = action.isOn
            is Action.SetMicrophoneMute -> isMuted = action.isMuted
            is Action.SetRingerMode -> ringerMode = action.ringerMode
            is Action.SetOrientation -> orientation = action.orientation
            else -> Unit
        }
        return ActionResult.Success
    }

    override fun isKeyguardLocked() = countRead(this[DeviceFlag.KEYGUARD_LOCKED])

    override fun isCameraOpen() = countRead(this[DeviceFlag.CAMERA_OPEN])

    override fun isCallActive() = countRead(this[DeviceFlag.CALL_ACTIVE])

    override fun isScreenPinned() = countRead(this[DeviceFlag.SCREEN_PINNED])

    override fun isCameraApp(packageName: String) = countRead(packageName == CAMERA_PACKAGE)

    override fun isLauncher(packageName: String) = countRead(packageName == LAUNCHER_PACKAGE)

    override fun isTorchOn() = countRead(this[DeviceFlag.TORCH_ON])

    override fun isMicrophoneMuted() = countRead(isMuted)

    override fun getRingerMode() = countRead(ringerMode)

    override fun getOrientation() = countRead(orientation)

    private fun <T> countRead(value: T): T = value.also { readCount++ }

    private fun findFailure(action: Action): ActionResult.Failure? {
        val permission = action.requiredPermission
        val launchedPackage = when (action) {
            is Action.LaunchApp -> action.packageName
            is Action.LaunchPreviousApp -> action.packageName
            is Action.LaunchShortcut -> action.shortcut.packageName
            else -> null
        }
        return when {
            permission != null && !isGranted(permission) -> ActionResult.PermissionMissing(permission)
            launchedPackage in uninstalledPackages -> ActionResult.NotInstalled
            else -> null
        }
    }

    private fun isGranted(permission: Permission) = when (permission) {
        Permission.DEVICE_ADMIN -> this[DeviceFlag.DEVICE_ADMIN]
        Permission.NOTIFICATION_POLICY -> this[DeviceFlag.NOTIFICATION_POLICY]
        Permission.WRITE_SETTINGS -> this[DeviceFlag.WRITE_SETTINGS]
    }

    companion object {
        const val OWN_PACKAGE = "app.rebutton"
        const val CAMERA_PACKAGE = "com.example.camera"
        const val LAUNCHER_PACKAGE = "com.example.launcher"
    }
}

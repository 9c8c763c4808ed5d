package app.rebutton.simulator

import app.rebutton.engine.Action
import app.rebutton.engine.ActionResult
import app.rebutton.engine.CallState
import app.rebutton.engine.DeviceState
import app.rebutton.engine.ExternalDevice
import app.rebutton.engine.Orientation
import app.rebutton.engine.Permission
import app.rebutton.engine.RingerMode
import app.rebutton.engine.ScreenSize
import app.rebutton.engine.SystemAction
import java.time.Clock

/** The names that `set_device_state` accepts. A phone announces a change of an [isAudioState] flag by a callback. */
enum class DeviceFlag(val id: String, val initialValue: Boolean = false, val isAudioState: Boolean = false) {
    CALL_ACTIVE("callActive", isAudioState = true),
    CALL_RINGING("callRinging", isAudioState = true),
    ALARM_ACTIVE("alarmActive", isAudioState = true),
    MEDIA_PLAYING("mediaPlaying", isAudioState = true),
    CAMERA_OPEN("cameraOpen"),
    KEYGUARD_LOCKED("keyguardLocked"),
    SCREEN_PINNED("screenPinned"),
    TORCH_ON("torchOn"),
    DEVICE_ADMIN("deviceAdmin", initialValue = true),
    NOTIFICATION_POLICY("notificationPolicy", initialValue = true),
    WRITE_SETTINGS("writeSettings", initialValue = true),
}

/** An in-memory phone. Actions change the states that toggles read, but neither playback nor the foreground package. */
class FakeDevice(private val clock: Clock = Clock.systemUTC()) : DeviceState {
    private val flags = BooleanArray(DeviceFlag.entries.size) { DeviceFlag.entries[it].initialValue }
    private var hasMutedMicrophone = false
    private var hasMutedMedia = false
    private var hasDoNotDisturb = false
    private var hasAutoRotate = false
    private var ringerMode = RingerMode.NORMAL
    private var orientation = Orientation.PORTRAIT

    val uninstalledPackages = mutableSetOf<String>()

    /** Keyed by device ID. Every other ID is a built-in device. */
    val externalDevices = mutableMapOf<Int, ExternalDevice>()

    /** The number of reads that are system calls on a phone. State that a phone caches does not count. */
    var systemCallCount = 0L
        private set

    operator fun get(flag: DeviceFlag): Boolean = flags[flag.ordinal]

    operator fun set(flag: DeviceFlag, value: Boolean) {
        flags[flag.ordinal] = value
    }

    fun applyAction(action: Action): ActionResult {
        if (findLaunchedPackage(action) in uninstalledPackages) return ActionResult.NotInstalled
        when (action) {
            is Action.SetTorch -> this[DeviceFlag.TORCH_ON] = action.isOn
            is Action.SetMicrophoneMute -> hasMutedMicrophone = action.isMuted
            is Action.SetMediaMute -> hasMutedMedia = action.isMuted
            is Action.SetDoNotDisturb -> hasDoNotDisturb = action.isOn
            SystemAction.DND_ON -> hasDoNotDisturb = true
            is Action.SetAutoRotate -> hasAutoRotate = action.isOn
            is Action.SetRingerMode -> ringerMode = action.ringerMode
            is Action.SetOrientation -> lockOrientation(action.orientation)
            else -> Unit
        }
        return ActionResult.Success
    }

    override fun isKeyguardLocked() = countSystemCall(this[DeviceFlag.KEYGUARD_LOCKED])

    override fun getCallState() = countSystemCall(
        when {
            this[DeviceFlag.CALL_RINGING] -> CallState.RINGING
            this[DeviceFlag.CALL_ACTIVE] -> CallState.ACTIVE
            else -> CallState.NONE
        },
    )

    override fun isScreenPinned() = countSystemCall(this[DeviceFlag.SCREEN_PINNED])

    override fun isMicrophoneMuted() = countSystemCall(hasMutedMicrophone)

    override fun isCameraOpen() = this[DeviceFlag.CAMERA_OPEN]

    override fun isAlarmActive() = this[DeviceFlag.ALARM_ACTIVE]

    override fun isMediaPlaying() = this[DeviceFlag.MEDIA_PLAYING]

    override fun findExternalDevice(deviceId: Int) = externalDevices[deviceId]

    override fun isCameraApp(packageName: String) = countSystemCall(packageName == CAMERA_PACKAGE)

    override fun isLauncher(packageName: String) = countSystemCall(packageName == LAUNCHER_PACKAGE)

    override fun isPermissionGranted(permission: Permission) = countSystemCall(
        when (permission) {
            Permission.DEVICE_ADMIN -> this[DeviceFlag.DEVICE_ADMIN]
            Permission.NOTIFICATION_POLICY -> this[DeviceFlag.NOTIFICATION_POLICY]
            Permission.WRITE_SETTINGS -> this[DeviceFlag.WRITE_SETTINGS]
        },
    )

    override fun isTorchOn() = this[DeviceFlag.TORCH_ON]

    override fun isMediaMuted() = countSystemCall(hasMutedMedia)

    override fun isDoNotDisturbOn() = countSystemCall(hasDoNotDisturb)

    override fun isAutoRotateOn() = countSystemCall(hasAutoRotate)

    override fun getRingerMode() = countSystemCall(ringerMode)

    override fun getOrientation() = countSystemCall(orientation)

    override fun getScreenSize() =
        countSystemCall(if (orientation == Orientation.PORTRAIT) PORTRAIT_SIZE else LANDSCAPE_SIZE)

    override fun getEpochTimeMs() = clock.millis()

    private fun <T> countSystemCall(value: T): T = value.also { systemCallCount++ }

    // As on a phone, a fixed orientation turns auto-rotate off.
    private fun lockOrientation(newOrientation: Orientation) {
        orientation = newOrientation
        hasAutoRotate = false
    }

    private fun findLaunchedPackage(action: Action): String? = when (action) {
        is Action.LaunchApp -> action.packageName
        is Action.LaunchPreviousApp -> action.packageName
        is Action.LaunchShortcut -> action.shortcut.packageName
        else -> null
    }

    companion object {
        const val OWN_PACKAGE = "app.rebutton"
        const val CAMERA_PACKAGE = "com.example.camera"
        const val LAUNCHER_PACKAGE = "com.example.launcher"

        private val PORTRAIT_SIZE = ScreenSize(widthPx = 1080, heightPx = 2400)
        private val LANDSCAPE_SIZE = ScreenSize(widthPx = 2400, heightPx = 1080)
    }
}

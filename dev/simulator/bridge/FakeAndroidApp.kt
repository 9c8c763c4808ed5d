package app.rebutton.simulator.bridge

import app.rebutton.engine.Action
import app.rebutton.engine.ActionExecutor
import app.rebutton.engine.ActionResult
import app.rebutton.engine.KeyEventType
import app.rebutton.engine.Permission
import app.rebutton.engine.RemapEngine
import app.rebutton.engine.VolumeSession
import app.rebutton.engine.bridge.BridgeEvent
import app.rebutton.engine.bridge.BridgeListener
import app.rebutton.engine.bridge.ConfigBridge
import app.rebutton.engine.bridge.RemapBridge
import app.rebutton.engine.bridge.StatusSource
import app.rebutton.engine.platform.AccessibilityState
import app.rebutton.engine.platform.ConfigRepository
import app.rebutton.engine.platform.EngineDriver
import app.rebutton.engine.platform.KeyCapture
import app.rebutton.engine.platform.SeenButtons
import app.rebutton.engine.platform.ServiceControl
import app.rebutton.engine.platform.Signal
import app.rebutton.simulator.FakeDevice

/** Wires the engine, its driver and the bridges as android/app does, with a bound service and a resumed activity. */
class FakeAndroidApp :
    ServiceControl,
    StatusSource {
    val device = FakeDevice()
    val scheduler = VirtualScheduler()
    val events = Signal<BridgeEvent>()
    val repository = ConfigRepository(FakeKeyValueStorage())
    val keyCapture = KeyCapture(scheduler::getTimeMs).apply { setActivityResumed(true) }

    val executedActions = mutableListOf<Action>()
    val keyFilteringRequests = mutableListOf<Boolean>()
    val volumeServiceRequests = mutableListOf<Boolean>()

    private val seenButtons = SeenButtons(device::findExternalDevice)
    private val engine = RemapEngine(FakeDevice.OWN_PACKAGE, device, Executor(), Listener(events), InertSession)
    val driver = EngineDriver(engine, scheduler, control = this)
    val configBridge = ConfigBridge(repository)
    val remapBridge = RemapBridge(keyCapture) { driver }

    init {
        configBridge.subscribe(events::emit)
        driver.start(repository, keyCapture)
    }

    /** Returns true if the key-down was consumed. The clock ends past the gesture's deadlines. */
    fun tapKey(keyCode: Int, scanCode: Int = 0, deviceId: Int = 0): Boolean {
        seenButtons.recordKey(keyCode, deviceId)
        val isConsumed = driver.onKeyEvent(keyCode, scanCode, deviceId, KeyEventType.DOWN, scheduler.getTimeMs())
        scheduler.advanceBy(TAP_DURATION_MS)
        driver.onKeyEvent(keyCode, scanCode, deviceId, KeyEventType.UP, scheduler.getTimeMs())
        scheduler.advanceBy(GESTURE_TIMEOUT_MS)
        return isConsumed
    }

    override fun setKeyFiltering(isOn: Boolean) {
        keyFilteringRequests += isOn
    }

    override fun setVolumeServiceRunning(isRunning: Boolean) {
        volumeServiceRequests += isRunning
    }

    override fun getAccessibilityState() = AccessibilityState.RUNNING

    override fun isPermissionGranted(permission: Permission) = device.isPermissionGranted(permission)

    override fun areNotificationsEnabled() = true

    override fun isHeadsetConnected() = true

    override fun isAdvancedProtectionOn() = false

    override fun hasAllAppsAction() = true

    override fun listSeenButtons() = seenButtons.listButtons()

    private inner class Executor : ActionExecutor {
        override fun execute(action: Action) = device.applyAction(action).also { executedActions += action }

        override fun vibrate() = Unit
    }

    private class Listener(events: Signal<BridgeEvent>) : BridgeListener(events) {
        override fun onActionFailed(action: Action, failure: ActionResult.Failure) = Unit

        override fun onError(error: Throwable) = throw error
    }

    private object InertSession : VolumeSession {
        override fun setActive(isActive: Boolean) = Unit

        override fun regainPriority() = Unit

        override fun acquireWakeLock(timeoutMs: Long) = Unit

        override fun releaseWakeLock() = Unit
    }

    private companion object {
        const val TAP_DURATION_MS = 50L
        const val GESTURE_TIMEOUT_MS = 1000L
    }
}

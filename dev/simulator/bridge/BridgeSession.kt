package app.rebutton.simulator.bridge

import app.rebutton.engine.ActionCatalog
import app.rebutton.engine.ExternalDevice
import app.rebutton.engine.SessionKey
import app.rebutton.engine.bridge.AppPayload
import app.rebutton.engine.bridge.BridgeEvent
import app.rebutton.engine.bridge.EventName
import app.rebutton.engine.bridge.NotificationTaskPayload
import app.rebutton.engine.bridge.SettingsScreen
import app.rebutton.engine.bridge.ShortcutPayload
import app.rebutton.engine.bridge.ShortcutProviderPayload
import app.rebutton.engine.bridge.readStatus
import app.rebutton.engine.bridge.toJson
import app.rebutton.simulator.DeviceFlag
import kotlinx.serialization.json.Json

/**
 * Answers the calls of the native modules with the engine's real payloads, and operates the phone behind them.
 * Each argument is the text of a JSON primitive, or null.
 */
class BridgeSession(listener: (BridgeEvent) -> Unit) {
    private val app = FakeAndroidApp().apply { events.subscribe(listener) }

    /** Returns what the method's promise resolves to. */
    fun callMethod(name: String, args: List<String?>): String? {
        val result = when (name.substringBefore('.')) {
            "RebuttonConfig", "RebuttonPermissions", "RebuttonPackages" -> callDataMethod(name, args.firstOrNull())
            "RebuttonRemap" -> callRemapMethod(name, args.firstOrNull())
            "phone" -> operatePhone(name, args.filterNotNull())
            else -> describeEngine(name)
        }
        app.scheduler.advanceBy(0)
        return result as? String
    }

    private fun callDataMethod(name: String, argument: String?): Any = when (name) {
        "RebuttonConfig.load" -> app.configBridge.load()
        "RebuttonConfig.save" -> app.configBridge.save(argument.orEmpty())
        "RebuttonPermissions.getStatus" -> app.readStatus().toJson()
        "RebuttonPermissions.openSettings" -> SettingsScreen.fromId(argument.orEmpty())
        "RebuttonPackages.listApps" -> listOf(APP).toJson()
        "RebuttonPackages.listShortcutProviders" -> listOf(PROVIDER).toJson()
        "RebuttonPackages.createShortcut" -> SHORTCUT.toJson()
        else -> rejectMethod(name)
    }

    private fun callRemapMethod(name: String, argument: String?): Any = when (name) {
        "RebuttonRemap.setTestPadOpen" -> app.remapBridge.setTestPadOpen(argument.toBoolean())
        "RebuttonRemap.setKeyDetectionButton" -> app.remapBridge.setKeyDetectionButton(argument)
        "RebuttonRemap.setKeyLearning" -> app.remapBridge.setKeyLearning(argument.toBoolean())
        "RebuttonRemap.setScreenOffCheck" -> app.remapBridge.setScreenOffCheck(argument.toBoolean())
        "RebuttonRemap.getScreenOffCheck" -> app.remapBridge.getScreenOffCheck()
        "RebuttonRemap.listRecentActivity" -> app.remapBridge.listRecentActivity()
        else -> rejectMethod(name)
    }

    private fun operatePhone(name: String, args: List<String>): Any? = when (name) {
        "phone.tapKey" -> app.tapKey(keyCode = args[0].toInt(), scanCode = args[1].toInt())
        "phone.tapExternalKey" -> tapExternalKey(args[0].toInt(), ExternalDevice(args[1], args[2]))
        "phone.tapVolumeUpScreenOff" -> tapVolumeUpScreenOff()
        "phone.tapTile" -> app.repository.toggleMapping()
        "phone.closeSystemDialogs" -> app.remapBridge.createNavigationEvent(args[0])?.let(app.events::emit)
        "phone.pauseActivity" -> app.keyCapture.setActivityResumed(false)
        "phone.revokePermission" -> app.device.set(DeviceFlag.entries.single { it.id == args[0] }, false)
        else -> rejectMethod(name)
    }

    private fun describeEngine(name: String): String = when (name) {
        "engine.listActions" -> Json.encodeToString(ActionCatalog.permissionsByActionType.mapValues { it.value?.id })
        "engine.listEventNames" -> Json.encodeToString(EventName.entries.map { it.id })
        "engine.getTaskKey" -> NotificationTaskPayload.TASK_KEY
        "engine.getTaskData" -> Json.encodeToString(NotificationTaskPayload(SettingsScreen.ACCESSIBILITY.id).toMap())
        else -> rejectMethod(name)
    }

    private fun tapExternalKey(keyCode: Int, externalDevice: ExternalDevice) {
        app.device.externalDevices[EXTERNAL_DEVICE_ID] = externalDevice
        app.tapKey(keyCode, deviceId = EXTERNAL_DEVICE_ID)
    }

    private fun tapVolumeUpScreenOff() {
        app.device[DeviceFlag.MEDIA_PLAYING] = true
        app.driver.updateEngine { nowMs -> onAudioChange(nowMs) }
        app.driver.setScreenOn(false)
        app.driver.onSessionKey(SessionKey.UP)
        app.driver.onSessionKey(SessionKey.RELEASE)
    }

    private fun rejectMethod(name: String): Nothing = throw IllegalArgumentException("Unknown method \"$name\"")

    private companion object {
        const val EXTERNAL_DEVICE_ID = 7
        const val PACKAGE_NAME = "com.example.maps"
        const val PROVIDER_ID = "$PACKAGE_NAME/.CreateShortcut"
        val APP = AppPayload(PACKAGE_NAME, "Maps", null)
        val PROVIDER = ShortcutProviderPayload(PROVIDER_ID, PACKAGE_NAME, "Directions", "Maps", null)
        val SHORTCUT = ShortcutPayload(PACKAGE_NAME, PROVIDER_ID, "Way home", "intent:#Intent;end")
    }
}

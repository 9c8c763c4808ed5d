<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Rebutton</string>

    <string name="accessibility_service_summary">Gives your buttons new jobs</string>
    <string name="accessibility_service_description">Rebutton sees which button you press and which app is open, so that it can run the action you chose. It ignores all other keys, except while you add a button. It swipes the screen only for a scroll or page action that you chose. It never records what you type and can’t read what’s on screen. Nothing leaves your phone.</string>
    <string name="device_admin_explanation">Rebutton uses this only to turn the screen off when you press a button you set up for it.</string>

    <string name="toast_app_not_installed">App not installed</string>
    <string name="toast_shortcut_blocked">This shortcut can’t be opened. Choose it again in Rebutton.</string>
    <string name="toast_no_app_for_action">No app on this phone can do that</string>
    <string name="toast_microphone_muted">Microphone muted</string>
    <string name="toast_microphone_unmuted">Microphone on</string>
    <string name="toast_save_failed">Rebutton couldn’t save the change</string>
    <string name="toast_app_closed">Rebutton ran into a problem and closed. Your buttons keep working.</string>

    <string name="tile_on">On</string>
    <string name="tile_off">Off</string>
    <string name="tile_needs_setup">Open app to set up</string>

    <string name="volume_channel_name">Volume control</string>
    <string name="volume_notification_title">Your buttons can change the volume</string>
    <string name="volume_notification_text">Android needs this notice while Rebutton controls the volume.</string>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">让按键拥有新功能</string>
    <string name="accessibility_service_description">Rebutton 会获知你按下了哪个按键、打开了哪个应用，以便执行你选择的操作。除添加按键时外，它会忽略所有其他按键。它只会为你选择的滚动或翻页操作滑动屏幕，绝不记录你输入的内容，也无法读取屏幕内容。任何数据都不会离开你的手机。</string>
    <string name="device_admin_explanation">Rebutton 仅在你按下设为关闭屏幕的按键时，用此权限关闭屏幕。</string>

    <string name="toast_app_not_installed">应用未安装</string>
    <string name="toast_shortcut_blocked">无法打开此快捷方式，请在 Rebutton 中重新选择。</string>
    <string name="toast_no_app_for_action">此手机上没有可执行该操作的应用</string>
    <string name="toast_microphone_muted">麦克风已静音</string>
    <string name="toast_microphone_unmuted">麦克风已开启</string>
    <string name="toast_save_failed">Rebutton 无法保存更改</string>
    <string name="toast_app_closed">Rebutton 遇到问题，已关闭。你的按键仍可使用。</string>

    <string name="tile_on">已开启</string>
    <string name="tile_off">已关闭</string>
    <string name="tile_needs_setup">打开应用以设置</string>

    <string name="volume_channel_name">音量控制</string>
    <string name="volume_notification_title">你的按键可以调节音量</string>
    <string name="volume_notification_text">Rebutton 控制音量期间，Android 要求显示此通知。</string>
</resources>

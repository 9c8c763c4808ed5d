<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">ボタンに新しい役割を割り当てます</string>
    <string name="accessibility_service_description">Rebutton は、選んだアクションを実行するために、押されたボタンと開いているアプリを確認します。ボタンの追加中を除き、他のキーはすべて無視します。画面のスワイプは、選んだスクロールやページめくりのアクションにのみ使います。入力した文字は記録せず、画面の内容も読み取れません。データがスマホの外に送信されることはありません。</string>
    <string name="device_admin_explanation">Rebutton はこの権限を、設定したボタンが押されたときに画面をオフにするためだけに使います。</string>

    <string name="toast_app_not_installed">アプリがインストールされていません</string>
    <string name="toast_shortcut_blocked">このショートカットは開けません。Rebutton で選び直してください。</string>
    <string name="toast_no_app_for_action">この操作に対応するアプリがありません</string>
    <string name="toast_microphone_muted">マイクをミュートしました</string>
    <string name="toast_microphone_unmuted">マイクをオンにしました</string>
    <string name="toast_save_failed">Rebutton で変更を保存できませんでした</string>
    <string name="toast_app_closed">問題が発生したため Rebutton を終了しました。ボタンは引き続き使えます。</string>

    <string name="tile_on">オン</string>
    <string name="tile_off">オフ</string>
    <string name="tile_needs_setup">アプリで設定</string>

    <string name="volume_channel_name">音量の操作</string>
    <string name="volume_notification_title">ボタンで音量を変更できます</string>
    <string name="volume_notification_text">Rebutton が音量を操作する間、Android ではこの通知が必要です。</string>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">Назначает кнопкам новые действия</string>
    <string name="accessibility_service_description">Rebutton видит, какую кнопку вы нажали и какое приложение открыто, чтобы выполнить выбранное вами действие. Другие клавиши он замечает, только пока вы добавляете кнопку. По экрану он проводит только для выбранной вами прокрутки или листания. Он никогда не записывает вводимый текст и не может читать содержимое экрана. Данные не покидают телефон.</string>
    <string name="device_admin_explanation">Эти права нужны Rebutton только для выключения экрана назначенной вами кнопкой.</string>

    <string name="toast_app_not_installed">Приложение не установлено</string>
    <string name="toast_shortcut_blocked">Не удалось открыть ярлык. Выберите его в Rebutton заново.</string>
    <string name="toast_no_app_for_action">На телефоне нет подходящего приложения</string>
    <string name="toast_microphone_muted">Микрофон выключен</string>
    <string name="toast_microphone_unmuted">Микрофон включён</string>
    <string name="toast_save_failed">Rebutton не смог сохранить изменение</string>
    <string name="toast_app_closed">Rebutton закрылся из-за ошибки. Кнопки продолжают работать.</string>

    <string name="tile_on">Вкл.</string>
    <string name="tile_off">Выкл.</string>
    <string name="tile_needs_setup">Нужна настройка</string>

    <string name="volume_channel_name">Управление громкостью</string>
    <string name="volume_notification_title">Кнопки могут менять громкость</string>
    <string name="volume_notification_text">Android требует это уведомление, пока Rebutton управляет громкостью.</string>
</resources>

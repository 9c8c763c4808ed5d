<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">Da nuevos usos a tus botones</string>
    <string name="accessibility_service_description">Rebutton ve qué botón pulsas y qué app está abierta para ejecutar la acción que elegiste. Ignora todas las demás teclas, salvo mientras agregas un botón. Solo desliza la pantalla para las acciones de desplazar o pasar de página que elijas. Nunca registra lo que escribes ni puede leer lo que hay en pantalla. Nada sale de tu teléfono.</string>
    <string name="device_admin_explanation">Rebutton solo lo usa para apagar la pantalla cuando pulsas un botón que configuraste para ello.</string>

    <string name="toast_app_not_installed">App no instalada</string>
    <string name="toast_shortcut_blocked">No se puede abrir este acceso directo. Vuelve a elegirlo en Rebutton.</string>
    <string name="toast_no_app_for_action">Ninguna app de este teléfono puede hacerlo</string>
    <string name="toast_microphone_muted">Micrófono silenciado</string>
    <string name="toast_microphone_unmuted">Micrófono activado</string>
    <string name="toast_save_failed">Rebutton no pudo guardar el cambio</string>
    <string name="toast_app_closed">Rebutton tuvo un problema y se cerró. Tus botones siguen funcionando.</string>

    <string name="tile_on">Activado</string>
    <string name="tile_off">Desactivado</string>
    <string name="tile_needs_setup">Abre la app para configurar</string>

    <string name="volume_channel_name">Control de volumen</string>
    <string name="volume_notification_title">Tus botones pueden cambiar el volumen</string>
    <string name="volume_notification_text">Android requiere este aviso mientras Rebutton controla el volumen.</string>
</resources>

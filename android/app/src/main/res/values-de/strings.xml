<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">Gibt deinen Tasten neue Aufgaben</string>
    <string name="accessibility_service_description">Rebutton erkennt, welche Taste du drückst und welche App geöffnet ist, um die gewählte Aktion auszuführen. Alle anderen Tasten werden ignoriert, außer während du eine hinzufügst. Gewischt wird nur für Aktionen zum Scrollen oder Blättern, die du gewählt hast. Rebutton zeichnet nie deine Eingaben auf und kann den Bildschirm nicht lesen. Nichts verlässt dein Handy.</string>
    <string name="device_admin_explanation">Rebutton nutzt dies nur, um das Display auszuschalten, wenn du eine dafür belegte Taste drückst.</string>

    <string name="toast_app_not_installed">App nicht installiert</string>
    <string name="toast_shortcut_blocked">Diese Verknüpfung lässt sich nicht öffnen. Wähle sie in Rebutton neu aus.</string>
    <string name="toast_no_app_for_action">Keine App auf diesem Handy kann das</string>
    <string name="toast_microphone_muted">Mikrofon stummgeschaltet</string>
    <string name="toast_microphone_unmuted">Mikrofon an</string>
    <string name="toast_save_failed">Rebutton konnte die Änderung nicht speichern</string>
    <string name="toast_app_closed">Rebutton wurde wegen eines Fehlers geschlossen. Deine Tasten funktionieren weiter.</string>

    <string name="tile_on">An</string>
    <string name="tile_off">Aus</string>
    <string name="tile_needs_setup">In der App einrichten</string>

    <string name="volume_channel_name">Lautstärkeregelung</string>
    <string name="volume_notification_title">Deine Tasten können die Lautstärke ändern</string>
    <string name="volume_notification_text">Android verlangt diesen Hinweis, solange Rebutton die Lautstärke regelt.</string>
</resources>

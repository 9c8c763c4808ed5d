<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">Donne de nouveaux rôles à vos boutons</string>
    <string name="accessibility_service_description">Rebutton voit sur quel bouton vous appuyez et quelle appli est ouverte, afin d’exécuter l’action choisie. Il ignore toutes les autres touches, sauf pendant l’ajout d’un bouton. Il ne balaie l’écran que pour une action de défilement ou de page que vous avez choisie. Il n’enregistre jamais ce que vous saisissez et ne peut pas lire l’écran. Rien ne quitte votre téléphone.</string>
    <string name="device_admin_explanation">Rebutton s’en sert uniquement pour éteindre l’écran quand vous appuyez sur un bouton configuré pour cela.</string>

    <string name="toast_app_not_installed">Appli non installée</string>
    <string name="toast_shortcut_blocked">Impossible d’ouvrir ce raccourci. Choisissez-le à nouveau dans Rebutton.</string>
    <string name="toast_no_app_for_action">Aucune appli de ce téléphone ne peut le faire</string>
    <string name="toast_microphone_muted">Micro coupé</string>
    <string name="toast_microphone_unmuted">Micro activé</string>
    <string name="toast_save_failed">Rebutton n’a pas pu enregistrer la modification</string>
    <string name="toast_app_closed">Rebutton s’est fermé à la suite d’un problème. Vos boutons fonctionnent toujours.</string>

    <string name="tile_on">Activé</string>
    <string name="tile_off">Désactivé</string>
    <string name="tile_needs_setup">À configurer dans l’appli</string>

    <string name="volume_channel_name">Contrôle du volume</string>
    <string name="volume_notification_title">Vos boutons peuvent régler le volume</string>
    <string name="volume_notification_text">Android exige cette notification tant que Rebutton contrôle le volume.</string>
</resources>

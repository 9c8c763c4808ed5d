<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">Dá novas funções aos seus botões</string>
    <string name="accessibility_service_description">O Rebutton vê qual botão você aperta e qual app está aberto para executar a ação que você escolheu. Ele ignora todas as outras teclas, exceto enquanto você adiciona um botão. Ele só desliza a tela nas ações de rolar ou virar a página que você escolher. Ele nunca registra o que você digita e não pode ler o que está na tela. Nada sai do seu celular.</string>
    <string name="device_admin_explanation">O Rebutton usa isto só para desligar a tela quando você aperta um botão configurado para isso.</string>

    <string name="toast_app_not_installed">App não instalado</string>
    <string name="toast_shortcut_blocked">Não é possível abrir este atalho. Escolha-o de novo no Rebutton.</string>
    <string name="toast_no_app_for_action">Nenhum app neste celular pode fazer isso</string>
    <string name="toast_microphone_muted">Microfone silenciado</string>
    <string name="toast_microphone_unmuted">Microfone ativado</string>
    <string name="toast_save_failed">O Rebutton não conseguiu salvar a alteração</string>
    <string name="toast_app_closed">O Rebutton teve um problema e fechou. Seus botões continuam funcionando.</string>

    <string name="tile_on">Ativado</string>
    <string name="tile_off">Desativado</string>
    <string name="tile_needs_setup">Abra o app para configurar</string>

    <string name="volume_channel_name">Controle de volume</string>
    <string name="volume_notification_title">Seus botões podem mudar o volume</string>
    <string name="volume_notification_text">O Android exige este aviso enquanto o Rebutton controla o volume.</string>
</resources>

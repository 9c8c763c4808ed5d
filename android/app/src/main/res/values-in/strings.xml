<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">Memberi tombol Anda fungsi baru</string>
    <string name="accessibility_service_description">Rebutton melihat tombol yang Anda tekan dan aplikasi yang terbuka agar dapat menjalankan tindakan pilihan Anda. Semua tombol lain diabaikan, kecuali saat Anda menambahkan tombol. Layar hanya diusap untuk tindakan gulir atau halaman yang Anda pilih. Rebutton tidak pernah merekam ketikan Anda dan tidak bisa membaca isi layar. Tidak ada yang keluar dari ponsel Anda.</string>
    <string name="device_admin_explanation">Rebutton memakainya hanya untuk mematikan layar saat Anda menekan tombol yang diatur untuk itu.</string>

    <string name="toast_app_not_installed">Aplikasi tidak terinstal</string>
    <string name="toast_shortcut_blocked">Pintasan ini tidak bisa dibuka. Pilih lagi di Rebutton.</string>
    <string name="toast_no_app_for_action">Tidak ada aplikasi di ponsel ini yang bisa melakukannya</string>
    <string name="toast_microphone_muted">Mikrofon dibisukan</string>
    <string name="toast_microphone_unmuted">Mikrofon aktif</string>
    <string name="toast_save_failed">Rebutton gagal menyimpan perubahan</string>
    <string name="toast_app_closed">Rebutton mengalami masalah dan ditutup. Tombol Anda tetap berfungsi.</string>

    <string name="tile_on">Aktif</string>
    <string name="tile_off">Nonaktif</string>
    <string name="tile_needs_setup">Buka untuk menyiapkan</string>

    <string name="volume_channel_name">Kontrol volume</string>
    <string name="volume_notification_title">Tombol Anda bisa mengubah volume</string>
    <string name="volume_notification_text">Android mewajibkan notifikasi ini selama Rebutton mengontrol volume.</string>
</resources>

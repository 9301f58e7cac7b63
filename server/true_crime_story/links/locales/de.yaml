language_name: Deutsch
languages: Sprache
terms: Nutzungsbedingungen
privacy: Datenschutz
terms_title: Nutzungsbedingungen
privacy_title: Datenschutzerklärung
case_number: Fall {number}
reading_time: '{minutes} Min. Lesezeit'
chapters: Kapitel
english_only: Diesen Fall gibt es noch nicht auf Deutsch. Du siehst ihn auf Englisch.
open_in_app: In der App öffnen
app_store: Im App Store laden
google_play: Bei Google Play laden
tagline: Jeden Freitag ein neuer ungelöster Fall. Lies die Geschichte, studiere die Akte und fälle dein Urteil.
not_found_title: Fall nicht gefunden
not_found_text: Vielleicht ist der Link unvollständig, oder der Fall ist noch nicht geöffnet.
latest_case: Zum neuesten Fall
deletion_title: Konto löschen
deletion_scope: Dein Konto bei True Crime Story wird dauerhaft gelöscht, samt Lesefortschritt, Regal, markierten Stellen, Urteilen und freigeschalteten Fällen. Zur Bestätigung senden wir dir einen Code per E-Mail.
deletion_billing: Das Löschen des Kontos beendet Premium nicht. Kündige es im App Store oder bei Google Play.
deletion_help: 'Du kannst dein Konto auch in den Einstellungen der App löschen oder uns schreiben:'
email_label: E-Mail-Adresse deines Kontos
send_code: Code senden
code_sent: 'Wir haben einen Code an diese Adresse gesendet:'
code_label: Sechsstelliger Code
confirm_deletion: Mein Konto endgültig löschen
start_again: Neuen Code anfordern
deleted_title: Dein Konto wurde gelöscht
deleted_text: Seine Daten wurden entfernt, und alle Geräte sind abgemeldet.
no_account_title: Kein Konto mit dieser Adresse
no_account_text: Es wurde nichts gelöscht. Wenn du dich mit Apple oder Google angemeldet hast, hat dein Konto vielleicht eine andere oder gar keine Adresse.
error_invalid_request: Gib eine gültige E-Mail-Adresse ein.
error_invalid_code: Der Code stimmt nicht. Prüfe ihn und versuche es noch einmal.
error_code_expired: Der Code ist abgelaufen. Fordere einen neuen an.
error_rate_limited: Es wurden zu viele Codes angefordert. Versuche es in einer Stunde wieder.

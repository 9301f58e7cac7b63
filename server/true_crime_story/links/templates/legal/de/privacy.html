<p>Diese Erklärung gilt für die App True Crime Story und ihre Webseiten. Der Herausgeber, {{ publisher }}, ist für deine Daten verantwortlich und unter {{ contact_link }} erreichbar.</p>
<p class="note">Wir zeigen keine Werbung, nutzen weder Analysedienste noch Tracking und verkaufen deine Daten nie. Diese Seiten setzen keine Cookies.</p>

<h2>Ohne Konto</h2>
<p>Deine Leseposition und deine Einstellungen bleiben auf deinem Gerät. Unser Server speichert nichts über dich, außer dem, was unten unter „Hinweise“ und „Sicherheit“ steht.</p>

<h2>Mit Konto</h2>
<p>Um dein Konto zu führen und deine Geräte abzugleichen, speichern wir:</p>
<ul>
  <li><strong>Anmeldung:</strong> deine E-Mail-Adresse, den Zeitpunkt der Kontoerstellung und einen Eintrag für die Sitzung jedes angemeldeten Geräts. Wenn du Apple oder Google nutzt, die Kennung, die sie uns übermitteln, und bei Apple ein Token, das wir nur aufbewahren, um die Verknüpfung zu trennen, wenn du dein Konto löschst. Wir speichern keinen Namen und kein Passwort.</li>
  <li><strong>Einstellungen:</strong> Sprache, Textgröße, Zeilenabstand, Seitenfarbe und ob Hinweise eingeschaltet sind.</li>
  <li><strong>Lesen:</strong> deine aktuelle und deine weiteste Position in jedem Fall, gespeicherte Fälle, markierte Stellen und wöchentliche Freischaltungen, jeweils mit Zeitpunkt. Wenn du einen gespeicherten Fall oder eine Stelle entfernst, bleibt der Eintrag erhalten und wird als entfernt gekennzeichnet, damit deine anderen Geräte ihn ebenfalls entfernen.</li>
  <li><strong>Urteile:</strong> deine aktuelle und deine vorherige Wahl in jedem Fall. Andere Lesende sehen nur Summen.</li>
  <li><strong>Premium:</strong> den Store, seine Kaufkennung, deinen Tarif, dessen Status und Verlängerungsdatum und ob du die Gratis-Testphase genutzt hast. Deine Zahlungsdaten sehen wir nie.</li>
</ul>

<h2>Hinweise</h2>
<p>Wenn du Hinweise auf neue Fälle einschaltest, speichern wir das Benachrichtigungs-Token deines Geräts, seine Plattform und deine Sprache. Sie werden entfernt, wenn du die Hinweise ausschaltest, dich abmeldest oder dein Konto löschst, oder 90 Tage, nachdem die App sie zuletzt gesendet hat.</p>

<h2>Sicherheit</h2>
<p>Wenn du einen Code anforderst, bewahren wir deine E-Mail-Adresse und einen Hash des Codes zehn Minuten lang auf. Um Missbrauch zu begrenzen, zählen wir manche Anfragen eine Stunde lang unter einem mit geheimem Schlüssel gebildeten Hash deiner IP-Adresse, E-Mail-Adresse oder Kontokennung. Die Protokolle unserer Anwendung enthalten keine IP-Adresse, keine E-Mail-Adresse und kein Token.</p>

<h2>Absturzberichte</h2>
<p>Wenn in der App ein Fehler auftritt, kann sie einen Bericht an Firebase Crashlytics senden, einen Dienst von Google. Ein Bericht beschreibt den Fehler, das Gerätemodell sowie die System- und App-Version und trägt eine zufällige Installationskennung. Er enthält keine E-Mail-Adresse und kein Anmelde-Token.</p>

<h2>Wer sonst Daten erhält</h2>
<ul>
  <li>Unsere Hosting- und E-Mail-Anbieter, die Daten in unserem Auftrag verarbeiten.</li>
  <li>Apple oder Google, wenn du dich darüber anmeldest oder ein Abo abschließt. Bei einem Kauf erhalten sie die zufällige Kennung deines Kontos.</li>
</ul>
<p>Die App fragt nie nach deinem Standort, und ihre Karten laden nichts aus dem Internet.</p>

<h2>Deine Daten löschen</h2>
<p>Wir bewahren dein Konto auf, bis du es löschst, in den Einstellungen der App oder <a href="/delete-account?lang=de">im Web</a>. Das Löschen entfernt sofort alles, was unter „Mit Konto“ steht, und nimmt deine Urteile aus den Summen heraus. Das Apple-Token wird gelöscht, sobald Apple die Trennung bestätigt, und Kopien in Sicherungen verschwinden, wenn diese Sicherungen ersetzt werden.</p>

<h2>Deine Rechte</h2>
<p>Schreib uns, um eine Kopie deiner Daten zu erhalten, sie berichtigen zu lassen oder ihrer Nutzung zu widersprechen. Du kannst dich auch bei deiner Datenschutzbehörde beschweren.</p>

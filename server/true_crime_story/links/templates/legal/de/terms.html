<p>Diese Bedingungen gelten zwischen dir und dem Herausgeber, {{ publisher }}, wenn du True Crime Story nutzt. Fragen gehen an {{ contact_link }}.</p>

<h2>Was kostenlos ist</h2>
<p>Die ersten Kapitel jedes Falls können alle lesen. Ein kostenloses Konto öffnet alle Kapitel und Beweislisten, die vollständige Fallakte und die Hörfassung des neuen Falls der Woche sowie jede Woche einen älteren Fall deiner Wahl. Eine wöchentliche Freischaltung gilt, solange dein Konto besteht. Sie lässt sich weder rückgängig machen noch in die nächste Woche mitnehmen.</p>

<h2>Premium</h2>
<ul>
  <li>Premium öffnet die vollständige Fallakte und die verfügbaren Hörfassungen aller Fälle. Es wird als Monats- oder Jahresabo im App Store oder bei Google Play verkauft, zu dem Preis, den du vor der Bestätigung siehst.</li>
  <li>Die Gratis-Testphase dauert eine Woche und gilt einmal pro Konto. Sie geht in ein kostenpflichtiges Abo über, wenn du nicht mindestens 24 Stunden vor ihrem Ende kündigst.</li>
  <li>Das Abo verlängert sich automatisch, und dein Store-Konto wird belastet, wenn du nicht mindestens 24 Stunden vor Ende der Laufzeit kündigst. Kündige in den Abo-Einstellungen deines Stores; Premium bleibt dir bis zum Ende der Laufzeit.</li>
  <li>Zahlungen und Erstattungen wickelt der Store ab. Premium endet, wenn der Store einen Kauf widerruft, und ruht, wenn eine Zahlung nach der Nachfrist des Stores noch aussteht.</li>
  <li>Ein Kauf gehört zu einem Konto bei True Crime Story und gilt auf allen Geräten, die damit angemeldet sind.</li>
</ul>
<p class="note">Wenn du die App oder dein Konto löschst, wird ein Abo dadurch nicht gekündigt.</p>

<h2>Die Fälle</h2>
<p>Die Fälle schildern wahre Ereignisse, auch Gewalt und Tod, und nennen ihre Quellen. Theorien und die Urteile der Lesenden sind Meinungen, keine Schuldfeststellungen. Wenn du einen Fehler findest oder ein Fall dich betrifft, schreib uns bitte.</p>
<p>Geschichten, Zeichnungen und Aufnahmen sind für deinen persönlichen Gebrauch bestimmt. Links und Urteilskarten darfst du teilen, die Inhalte aber nicht erneut veröffentlichen.</p>

<h2>Dein Konto</h2>
<p>Behalte deine Anmeldecodes für dich. Manipuliere keine Abstimmungen und störe den Dienst nicht; ein Konto, das dies tut, können wir schließen. Du kannst jederzeit <a href="/delete-account?lang=de">dein Konto löschen</a>. Was wir speichern, steht in der <a href="/privacy?lang=de">Datenschutzerklärung</a>.</p>

<h2>Änderungen und Haftung</h2>
<p>Wir können Fälle berichtigen, Funktionen ändern und diese Bedingungen auf dieser Seite aktualisieren. Wir können nicht zusagen, dass der Dienst jederzeit verfügbar oder fehlerfrei ist. Deine Rechte aus dem Verbraucherrecht bleiben unberührt.</p>

<p>This policy covers the True Crime Story app and its web pages. The publisher, {{ publisher }}, is responsible for your data and answers at {{ contact_link }}.</p>
<p class="note">We show no advertising, use no analytics or tracking, and never sell your data. These pages set no cookies.</p>

<h2>Without an account</h2>
<p>Your reading position and settings stay on your device. Our server keeps nothing about you, apart from what “Alerts” and “Security” describe below.</p>

<h2>With an account</h2>
<p>To run your account and keep your devices in step, we store:</p>
<ul>
  <li><strong>Sign-in:</strong> your email address, when the account was created, and a record of each signed-in device’s session. If you use Apple or Google, the identifier that they give us, and for Apple a token that we keep only to disconnect your account when you delete it. We store no name and no password.</li>
  <li><strong>Settings:</strong> language, text size, line spacing, page theme, and whether alerts are on.</li>
  <li><strong>Reading:</strong> your position and furthest point in each case, saved cases, marked passages and weekly unlocks, with their times. When you remove a saved case or a passage, its record is kept and marked as removed, so that your other devices remove it too.</li>
  <li><strong>Verdicts:</strong> your current and previous choice in each case. Other readers see only totals.</li>
  <li><strong>Premium:</strong> the store, its purchase identifier, your plan, its status and renewal date, and whether you have used the free trial. We never see your payment details.</li>
</ul>

<h2>Alerts</h2>
<p>If you turn alerts on, we store your device’s notification token, its platform and your language. They are removed when you turn alerts off, sign out or delete your account, or 90 days after the app last sent them.</p>

<h2>Security</h2>
<p>When you ask for a code, we keep your email address and a hash of the code for ten minutes. To limit abuse, we count some requests for one hour under a keyed hash of your IP address, email address or account identifier. Our application’s logs hold no IP address, email address or token.</p>

<h2>Crash reports</h2>
<p>When the app fails, it can send a report to Firebase Crashlytics, a Google service. A report describes the error, the device model, the system and app versions, and carries a random installation identifier. It holds no email address and no sign-in token.</p>

<h2>Who else receives data</h2>
<ul>
  <li>Our hosting and email providers, which process data on our behalf.</li>
  <li>Apple or Google, when you sign in or subscribe through them. With a purchase they receive your account’s random identifier.</li>
</ul>
<p>The app never asks for your location, and its maps load nothing from the internet.</p>

<h2>Deleting your data</h2>
<p>We keep your account until you delete it, in the app’s Settings or <a href="/delete-account?lang=en">on the web</a>. Deletion removes everything listed under “With an account” at once and takes your verdicts out of the totals. The Apple token goes as soon as Apple confirms the disconnection, and copies in backups go when those backups are replaced.</p>

<h2>Your rights</h2>
<p>Write to us to get a copy of your data, to correct it, or to object to its use. You can also complain to your data protection authority.</p>

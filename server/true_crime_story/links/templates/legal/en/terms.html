<p>These terms apply between you and the publisher, {{ publisher }}, when you use True Crime Story. Questions go to {{ contact_link }}.</p>

<h2>What is free</h2>
<p>Everyone can read the first chapters of every case. A free account opens every chapter and evidence list, the full case file and audio of the week’s new case, and one older case of your choice each week. A weekly unlock lasts as long as your account, cannot be undone, and does not carry over.</p>

<h2>Premium</h2>
<ul>
  <li>Premium opens the full case file and the available audio of every case. It is sold monthly or yearly through the App Store or Google Play, at the price shown before you confirm.</li>
  <li>The free trial lasts one week and is available once per account. It turns into a paid subscription unless you cancel at least 24 hours before it ends.</li>
  <li>The subscription renews automatically, and your store account is charged, unless you cancel at least 24 hours before the period ends. Cancel in your store’s subscription settings; you keep Premium until the period ends.</li>
  <li>The store handles payments and refunds. Premium ends when the store revokes a purchase, and pauses if a payment is still missing after the store’s grace period.</li>
  <li>A purchase belongs to one True Crime Story account, and works on all the devices signed in to it.</li>
</ul>
<p class="note">Deleting the app or your account does not cancel a subscription.</p>

<h2>The cases</h2>
<p>The cases describe real events, including violence and death, and list their sources. Theories and readers’ verdicts are opinions, not findings of guilt. If you find an error, or a case concerns you, please write to us.</p>
<p>Stories, drawings and recordings are for your personal use. You may share links and verdict cards, but not republish the content.</p>

<h2>Your account</h2>
<p>Keep your sign-in codes to yourself. Do not manipulate votes or disrupt the service; we may close an account that does. You can <a href="/delete-account?lang=en">delete your account</a> at any time. The <a href="/privacy?lang=en">Privacy Policy</a> says what we store.</p>

<h2>Changes and liability</h2>
<p>We may correct cases, change features and update these terms on this page. We cannot promise that the service is always available or free of errors. Nothing here limits the rights that consumer law gives you.</p>

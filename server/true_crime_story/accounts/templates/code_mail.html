{# Mail clients drop style sheets and the attributes of <html>, so the <div> repeats them inline. #}
<!doctype html>
<html lang="{{ language }}" dir="{{ language.direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ heading }}</title>
</head>
<body style="margin: 0; padding: 16px">
  <div lang="{{ language }}" dir="{{ language.direction }}" style="max-width: 440px; margin: 0 auto; padding: 28px; border-radius: 14px; background: #1d1b1b; color: #d8d1c5; font: 16px/1.6 system-ui, sans-serif">
    <p style="margin: 0; color: #ff7a7f; font: 13px monospace; letter-spacing: 2px">TRUE CRIME STORY</p>
    <h1 style="margin: 16px 0; color: #f4efe7; font: 600 24px/1.4 Georgia, serif">{{ heading }}</h1>
    <p dir="ltr" style="margin: 0 0 20px; padding: 14px; border-radius: 10px; background: #121212; color: #ebb85a; font: 32px monospace; letter-spacing: 8px; text-align: center">{{ code }}</p>
    <p style="margin: 0 0 8px">{{ instruction }}</p>
    <p style="margin: 0; color: #a8a099; font-size: 14px">{{ disclaimer }}</p>
  </div>
</body>
</html>

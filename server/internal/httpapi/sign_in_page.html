<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Sign in to Medley</title>
    <style>
      body { max-width: 340px; margin: 25vh auto 0; padding: 0 24px; font: 16px/1.5 system-ui, sans-serif; text-align: center; }
      a { display: block; margin: 24px 0; padding: 14px; border-radius: 28px; background: #9333ea; color: #fff; font-weight: 600; text-decoration: none; }
    </style>
  </head>
  <body>
    <h1>Sign in to Medley</h1>
    <a href="medley://sign-in-link?token={{.Token}}">Open Medley</a>
    <p>This works on the phone where you asked for the email. On another device, type the six-digit code into the app instead.</p>
  </body>
</html>

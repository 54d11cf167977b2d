<!doctype html>
<html lang="{{.Language}}">
  <body style="margin: 0; padding: 32px 16px; background: #f5f5f5; font-family: system-ui, sans-serif; color: #11181c">
    <div style="max-width: 420px; margin: auto; padding: 32px; border-radius: 16px; background: #fff; text-align: center">
      <h1 style="margin: 0; font-size: 20px">{{.CodeIntro}}</h1>
      <p style="margin: 24px 0; font-size: 36px; font-weight: 700; letter-spacing: 6px; color: #9333ea">{{.Code}}</p>
      {{if .Link}}
      <a href="{{.Link}}" style="display: inline-block; padding: 14px 28px; border-radius: 24px; background: #9333ea; color: #fff; font-weight: 600; text-decoration: none">{{.Button}}</a>
      <p style="font-size: 13px; color: #5f6670">{{.ButtonNote}}</p>
      {{end}}
      <p style="font-size: 13px; color: #5f6670">{{printf .Validity .LifetimeMinutes}}</p>
    </div>
  </body>
</html>

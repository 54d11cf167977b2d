package account

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"medley/server/internal/mail"
)

//go:embed templates
var templateFiles embed.FS

var (
	textEmailTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/sign_in.txt"))
	htmlEmailTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/sign_in.html"))
)

type signInTexts struct {
	Subject, CodeIntro, LinkIntro, Button, ButtonNote string
	// Validity is a format string that takes the lifetime in minutes.
	Validity string
}

// The Spanish and Chinese texts are model-written.
var signInTextsByLanguage = map[string]signInTexts{
	"en": {
		Subject:    "Your Medley sign-in code",
		CodeIntro:  "Your Medley code is",
		LinkIntro:  "Or open this link on the phone where you asked for it:",
		Button:     "Sign in to Medley",
		ButtonNote: "The button works on the phone where you asked for the code.",
		Validity:   "It works once, for %d minutes. If you didn’t ask for it, you can ignore this email.",
	},
	"es": {
		Subject:    "Tu código para entrar en Medley",
		CodeIntro:  "Tu código de Medley es",
		LinkIntro:  "O abre este enlace en el teléfono donde lo pediste:",
		Button:     "Entrar en Medley",
		ButtonNote: "El botón funciona en el teléfono donde pediste el código.",
		Validity:   "Sirve una sola vez, durante %d minutos. Si no lo pediste, puedes ignorar este correo.",
	},
	"zh": {
		Subject:    "你的 Medley 登录验证码",
		CodeIntro:  "你的 Medley 验证码是",
		LinkIntro:  "也可以在请求验证码的手机上打开此链接：",
		Button:     "登录 Medley",
		ButtonNote: "此按钮仅在请求验证码的手机上有效。",
		Validity:   "验证码仅可使用一次，%d 分钟内有效。如果不是你本人操作，请忽略此邮件。",
	},
}

type signInEmail struct {
	signInTexts
	Language        string
	Code            string
	Link            string
	LifetimeMinutes int
}

// newSignInEmail returns the email in language, or in English if language has no texts.
func newSignInEmail(language, code string) signInEmail {
	if _, ok := signInTextsByLanguage[language]; !ok {
		language = "en"
	}
	return signInEmail{
		signInTexts: signInTextsByLanguage[language], Language: language, Code: code, LifetimeMinutes: int(codeLifetime.Minutes()),
	}
}

func (e signInEmail) render(recipient string) (mail.Message, error) {
	var text, html strings.Builder
	if err := textEmailTemplate.Execute(&text, e); err != nil {
		return mail.Message{}, fmt.Errorf("render text email: %w", err)
	}
	if err := htmlEmailTemplate.Execute(&html, e); err != nil {
		return mail.Message{}, fmt.Errorf("render HTML email: %w", err)
	}
	return mail.Message{To: recipient, Subject: e.Subject, Text: text.String(), HTML: html.String()}, nil
}

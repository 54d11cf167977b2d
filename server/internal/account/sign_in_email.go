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

type signInEmail struct {
	Code            string
	Link            string
	LifetimeMinutes int
}

func (e signInEmail) render(recipient string) (mail.Message, error) {
	var text, html strings.Builder
	if err := textEmailTemplate.Execute(&text, e); err != nil {
		return mail.Message{}, fmt.Errorf("render text email: %w", err)
	}
	if err := htmlEmailTemplate.Execute(&html, e); err != nil {
		return mail.Message{}, fmt.Errorf("render HTML email: %w", err)
	}
	return mail.Message{To: recipient, Subject: "Your Medley sign-in code", Text: text.String(), HTML: html.String()}, nil
}

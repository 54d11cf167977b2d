// Package mail sends email over SMTP.
package mail

import (
	"context"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	sendTimeout     = 10 * time.Second
	implicitTLSPort = 465
)

// Config names the SMTP server and the sender.
type Config struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// RequireTLS may be false only for a relay on the same host or private network.
	RequireTLS bool   `env:"SMTP_REQUIRE_TLS" envDefault:"true"`
	From       string `env:"MAIL_FROM,notEmpty"`
}

// Message is an email with a text and an HTML body.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender delivers messages to one SMTP server.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender validates config. It does not connect.
func NewSender(config Config) (*Sender, error) {
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(sendTimeout)}
	if config.Port == implicitTLSPort {
		options = append(options, gomail.WithSSL())
	}
	authType := gomail.SMTPAuthAutoDiscover
	if !config.RequireTLS {
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authType = gomail.SMTPAuthPlainNoEnc // Without TLS, discovery rejects PLAIN and LOGIN.
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: config.From}, nil
}

// Send returns once the SMTP server has accepted message.
func (s *Sender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := email.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Text)
	email.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	// The client also reports a failed RSET or QUIT, which come after the server has accepted the message.
	if err := s.client.DialAndSendWithContext(ctx, email); err != nil && !email.IsDelivered() {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}

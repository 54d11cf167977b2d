// Package standin runs in-process replacements for the servers that production connects to.
package standin

import (
	"bytes"
	"fmt"
	"io"
	"net"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
	gomail "github.com/wneessen/go-mail"
)

// Email is a received message.
type Email struct {
	To      string `json:"-"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// Inbox is an SMTP server on loopback that keeps every message.
type Inbox struct {
	Port int

	server    *smtp.Server
	onReceive func(Email)
	mutex     sync.Mutex
	emails    []Email
}

// StartInbox starts an Inbox that calls onReceive with each message.
func StartInbox(onReceive func(Email)) (*Inbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	inbox := &Inbox{Port: listener.Addr().(*net.TCPAddr).Port, onReceive: onReceive}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox}, nil
	}))
	go func() { _ = inbox.server.Serve(listener) }()
	return inbox, nil
}

// ListEmails returns the messages to recipient, newest first.
func (i *Inbox) ListEmails(recipient string) []Email {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	emails := []Email{}
	for _, email := range slices.Backward(i.emails) {
		if strings.EqualFold(email.To, recipient) {
			emails = append(emails, email)
		}
	}
	return emails
}

// Close stops the server.
func (i *Inbox) Close() {
	_ = i.server.Close()
}

type smtpSession struct {
	inbox     *Inbox
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	message, err := gomail.EMLToMsgFromReader(bytes.NewReader(content))
	if err != nil {
		return err
	}
	email := Email{To: s.recipient, Subject: strings.Join(message.GetGenHeader(gomail.HeaderSubject), "")}
	for _, part := range message.GetParts() {
		body, err := part.GetContent()
		if err != nil {
			return err
		}
		if part.GetContentType() == gomail.TypeTextHTML {
			email.HTML = string(body)
		} else {
			email.Text = string(body)
		}
	}
	s.inbox.mutex.Lock()
	s.inbox.emails = append(s.inbox.emails, email)
	s.inbox.mutex.Unlock()
	s.inbox.onReceive(email)
	return nil
}

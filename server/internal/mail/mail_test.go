package mail

import (
	"net"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var testMessage = Message{To: "reader@example.com", Subject: "Code", Text: "123456", HTML: "123456"}

// createSender returns a Sender on a relay without TLS, which accepts every command that
// repliesByCommand does not list.
func createSender(t *testing.T, username string, repliesByCommand map[string]string) *Sender {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		if connection, err := listener.Accept(); err == nil {
			serveSMTP(textproto.NewConn(connection), repliesByCommand)
		}
	}()
	sender, err := NewSender(Config{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Username: username, Password: "password", From: "hello@medley.example",
	})
	require.NoError(t, err)
	return sender
}

func serveSMTP(connection *textproto.Conn, repliesByCommand map[string]string) {
	defer connection.Close()
	for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
		line, err := connection.ReadLine()
		if err != nil {
			return
		}
		command, _, _ := strings.Cut(line, " ")
		if command == "DATA" {
			_ = connection.PrintfLine("354 continue")
			_, _ = connection.ReadDotBytes()
		}
		if reply = repliesByCommand[command]; reply == "" {
			reply = "250 OK"
		}
	}
}

func TestSend_SucceedsWhenOnlyTheClosingCommandsFail(t *testing.T) {
	sender := createSender(t, "", map[string]string{"RSET": "421 closing", "QUIT": "421 closing"})

	assert.NoError(t, sender.Send(t.Context(), testMessage))
}

func TestSend_FailsWhenTheMessageIsRejected(t *testing.T) {
	sender := createSender(t, "", map[string]string{"DATA": "554 rejected", "QUIT": "221 bye"})

	assert.ErrorContains(t, sender.Send(t.Context(), testMessage), "rejected")
}

func TestSend_AuthenticatesToRelayWithoutTLS(t *testing.T) {
	sender := createSender(t, "medley", map[string]string{"EHLO": "250-relay\r\n250 AUTH PLAIN LOGIN", "AUTH": "235 accepted", "QUIT": "221 bye"})

	assert.NoError(t, sender.Send(t.Context(), testMessage))
}

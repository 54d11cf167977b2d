package devserver

import (
	"net/http"

	"github.com/go-chi/cors"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/credit"
	"medley/server/internal/httpapi"
)

// NewHandler returns the production routes, the /dev routes, and CORS for the browser preview.
func (s *Server) NewHandler() http.Handler {
	router := httpapi.NewRouter(s.Server)
	router.Get("/dev/mail", s.listEmails)
	router.With(s.Authorize).Put("/dev/balance", s.setBalance)
	router.With(s.Authorize).Post("/dev/receipts", s.issueReceipt)

	return cors.Handler(cors.Options{
		AllowedOrigins: []string{"http://localhost:*", "http://127.0.0.1:*"},
		AllowedMethods: []string{"GET", "POST", "PUT", "PATCH", "DELETE"},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Retry-After"},
		MaxAge:         3600,
	})(router)
}

func (s *Server) listEmails(w http.ResponseWriter, r *http.Request) {
	httpapi.WriteResult(w, r, map[string]any{"items": s.Inbox.ListEmails(r.URL.Query().Get("to"))}, nil)
}

type balanceRequest struct {
	CreditBalance int `json:"creditBalance" validate:"min=0,max=100000000"`
}

func (s *Server) setBalance(w http.ResponseWriter, r *http.Request) {
	request, ok := httpapi.ReadJSON[balanceRequest](w, r)
	if !ok {
		return
	}
	err := pgx.BeginFunc(r.Context(), s.Pool, func(tx pgx.Tx) error {
		wallet, err := s.Credits.LockWallet(r.Context(), tx, httpapi.GetUserID(r))
		if err != nil {
			return err
		}
		return wallet.Apply(r.Context(), credit.Entry{Delta: request.CreditBalance - wallet.Balance, Reason: api.LedgerReasonAdjustment})
	})
	httpapi.WriteResult(w, r, request, err)
}

package httpapi

import (
	_ "embed"
	"html/template"
	"net/http"

	"medley/server/api"
)

//go:embed sign_in_page.html
var signInPageSource string

var signInPage = template.Must(template.New("sign-in").Parse(signInPageSource))

// CreateGuest implements api.ServerInterface.
func (s *Server) CreateGuest(w http.ResponseWriter, r *http.Request) {
	if request, ok := ReadJSON[api.GuestRequest](w, r); ok {
		result, err := s.Accounts.CreateGuest(r.Context(), getClientAddress(r), request.DeviceName)
		WriteResult(w, r, result, err)
	}
}

// SendSignInEmail implements api.ServerInterface.
func (s *Server) SendSignInEmail(w http.ResponseWriter, r *http.Request) {
	if request, ok := ReadJSON[api.SignInEmailRequest](w, r); ok {
		result, err := s.Accounts.SendSignInEmail(r.Context(), request)
		WriteResult(w, r, result, err)
	}
}

// GetSignInPage implements api.ServerInterface.
func (s *Server) GetSignInPage(w http.ResponseWriter, _ *http.Request, params api.GetSignInPageParams) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'")
	_ = signInPage.Execute(w, params) // The client may be gone.
}

// VerifyEmail implements api.ServerInterface.
func (s *Server) VerifyEmail(w http.ResponseWriter, r *http.Request) {
	if proof, ok := ReadJSON[api.EmailProof](w, r); ok {
		result, err := s.Accounts.SignIn(r.Context(), proof, getClientAddress(r))
		WriteResult(w, r, result, err)
	}
}

// ConvertGuest implements api.ServerInterface.
func (s *Server) ConvertGuest(w http.ResponseWriter, r *http.Request) {
	if proof, ok := ReadJSON[api.EmailProof](w, r); ok {
		result, err := s.Accounts.ConvertGuest(r.Context(), getSession(r), proof)
		WriteResult(w, r, result, err)
	}
}

// SignOut implements api.ServerInterface.
func (s *Server) SignOut(w http.ResponseWriter, r *http.Request) {
	writeNoContent(w, r, s.Accounts.RevokeSession(r.Context(), GetUserID(r), getSession(r).ID))
}

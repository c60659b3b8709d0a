package main

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/dev/apiclient"
	"dogear/server/internal/testenv"
)

func TestTheServerServesRequestsAndJobsWithTheRequiredVariables(t *testing.T) {
	server := startServer(t)
	request := testenv.Object{"email": "maya@example.edu", "displayName": "Maya", "password": testenv.Password}

	err := apiclient.Client{BaseURL: "http://" + server.address}.Call(t.Context(), http.MethodPost, "/auth/signup", request, nil)

	require.NoError(t, err)
	testenv.WaitUntil(t, "the mail has arrived", func() bool { return len(server.inbox.ListMessages()) > 0 })
	assert.Contains(t, server.inbox.ListMessages()[0].Text, "https://dogear.test/activate?token=")
}

func readStatus(t *testing.T, reader *bufio.Reader) int {
	response, err := http.ReadResponse(reader, nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestSIGTERMFinishesARunningRequestAndExitsWithStatus0(t *testing.T) {
	const body = `{"email":"maya@example.edu"}`
	server := startServer(t)
	conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", server.address)
	require.NoError(t, err)
	defer conn.Close()
	replies := bufio.NewReader(conn)
	_, err = fmt.Fprintf(conn,
		"POST /auth/reset HTTP/1.1\r\nHost: dogear.test\r\nExpect: 100-continue\r\nContent-Length: %d\r\n\r\n", len(body))
	require.NoError(t, err)
	require.Equal(t, http.StatusContinue, readStatus(t, replies))

	require.NoError(t, server.Process.Signal(syscall.SIGTERM))
	testenv.WaitUntil(t, "new requests fail", func() bool {
		return apiclient.Client{BaseURL: "http://" + server.address}.Call(t.Context(), http.MethodGet, "/healthz", nil, nil) != nil
	})
	_, err = io.WriteString(conn, body)

	require.NoError(t, err)
	assert.Equal(t, http.StatusAccepted, readStatus(t, replies))
	assert.NoError(t, server.Wait())
}

func TestAnEmptyEnvironmentExitsWithStatus1AndItsProblems(t *testing.T) {
	output, err := buildCommand(t, nil).CombinedOutput()

	assert.EqualError(t, err, "exit status 1")
	assert.Contains(t, string(output), "DATABASE_URL")
	assert.Contains(t, string(output), "SUPPORT_EMAIL")
}

func runImport(t *testing.T, rows string) (string, error) {
	path := filepath.Join(t.TempDir(), "books.csv")
	require.NoError(t, os.WriteFile(path, []byte("course,isbn,title\n"+rows), 0o600))
	environment := []string{"DATABASE_URL=" + testenv.CreateDatabase(t).URL}
	output, err := buildCommand(t, environment, "import-catalog", path).CombinedOutput()
	return string(output), err
}

func TestAnImportWithAUsableRowExitsWithStatus0AndReportsTheOthers(t *testing.T) {
	output, err := runImport(t, "CHM 113,9780134042282,Organic Chemistry\nCHM 113,,Lab Manual\n")

	assert.NoError(t, err)
	assert.Equal(t, "line 3: isbn is empty\nRows imported: 1. Rows left out: 1.\n", output)
}

func TestAnImportWithoutAUsableRowExitsWithStatus1(t *testing.T) {
	output, err := runImport(t, "CHM 113,,Lab Manual\n")

	assert.EqualError(t, err, "exit status 1")
	assert.Contains(t, output, "the book list is unchanged")
}

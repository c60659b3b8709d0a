package socket_test

import (
	"bytes"
	"runtime"
	"testing"

	"go.uber.org/goleak"

	"dogear/server/internal/testenv"
)

// TestMain fails the package if any test leaves a goroutine behind.
func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

func countSocketGoroutines() int {
	stacks := make([]byte, 1<<20)
	return bytes.Count(stacks[:runtime.Stack(stacks, true)], []byte("created by dogear/server/internal/socket.(*"))
}

func TestAnIdleSocketHoldsOneGoroutineUntilItCloses(t *testing.T) {
	env := testenv.Start(t)
	alex := env.CreateStudent("Alex")
	conversationID := env.CreateConversation(alex, env.CreateListing(env.CreateStudent("Maya"), testenv.Listing{}))

	for range 5 {
		alex.OpenSocket().SendText(conversationID, "Hello")
	}
	testenv.WaitUntil(t, "only the 5 readers run", func() bool { return countSocketGoroutines() == 5 })

	env.Exec("UPDATE sessions SET ended_at = now()")
	testenv.WaitUntil(t, "no socket goroutine runs", func() bool { return countSocketGoroutines() == 0 })
}

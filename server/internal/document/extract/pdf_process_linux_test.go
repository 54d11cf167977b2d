package extract

import (
	"fmt"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func readResidentBytes(t require.TestingT, process *pdfProcess) int {
	statistics, err := os.ReadFile(fmt.Sprintf("/proc/%d/statm", process.command.Process.Pid))
	require.NoError(t, err)
	var totalPageCount, residentPageCount int
	_, err = fmt.Sscan(string(statistics), &totalPageCount, &residentPageCount)
	require.NoError(t, err)
	return residentPageCount * os.Getpagesize()
}

func TestPDFProcess_ReleasesMemoryWhenIdle(t *testing.T) {
	process, err := startPDFProcess()
	require.NoError(t, err)
	defer process.kill()

	_, err = process.sendRequest(pdfRequest{File: createExpandingPDF(t)})

	require.NoError(t, err)
	assert.EventuallyWithT(t, func(t *assert.CollectT) {
		assert.Less(t, readResidentBytes(t, process), maxInstanceBytes/2)
	}, waitTimeout, 10*waitInterval)
}

<resources>
    <string name="game_session_channel_name">Game in progress</string>
</resources>

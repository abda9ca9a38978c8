<resources>
    <string name="app_name">Rigseat</string>
</resources>
